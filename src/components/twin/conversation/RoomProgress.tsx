import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { SplitRow } from '@/components/SplitRow';
import type { Room } from '@/services/api/twinTypes';
import { colors, radii, sizes, spacing } from '@/theme';

interface RoomProgressProps {
  room: Room;
  onCloseRoom: () => void;
}

export function RoomProgress({ room, onCloseRoom }: RoomProgressProps): ReactElement {
  const sentCount = room.messages.filter(({ kind }) => kind === 'question').length;
  const promptCount = room.promptIds.length;

  return (
    <SplitRow style={styles.row}>
      <AppText isFigure variant="caption" color="textMuted">
        {sentCount === 0 ? `${promptCount} prompts` : `Prompt ${sentCount} of ${promptCount}`}
      </AppText>
      <View style={styles.segments}>
        {room.promptIds.map((promptId, index) => (
          <View key={promptId} style={[styles.segment, index < sentCount && styles.sentSegment]} />
        ))}
      </View>
      {room.state === 'open' ? (
        <Button variant="text" label="Close room" onPress={onCloseRoom} style={styles.button} />
      ) : (
        <Badge label="Closed" />
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.screenPadding },
  segments: { flexGrow: 1, flexBasis: 60, flexDirection: 'row', gap: spacing.extraSmall },
  segment: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  sentSegment: { backgroundColor: colors.accent },
  button: { paddingHorizontal: 0 },
});

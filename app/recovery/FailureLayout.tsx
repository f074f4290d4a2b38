import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { HeaderFrame } from '@/components/HeaderFrame';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { Wordmark } from '@/components/Wordmark';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface FailureLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens that show outside the navigator. */
export function FailureLayout({
  icon,
  title,
  message,
  children,
}: FailureLayoutProps): ReactElement {
  useAnnouncement(title);

  return (
    <Screen
      header={
        <HeaderFrame>
          <View style={styles.wordmark}>
            <Wordmark />
          </View>
        </HeaderFrame>
      }
      contentStyle={styles.content}
    >
      <EmptyState
        tone="warning"
        illustration={<IconTile icon={icon} tone="warning" />}
        title={title}
        message={message}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { flex: 1, alignItems: 'center' },
  content: { justifyContent: 'center' },
});

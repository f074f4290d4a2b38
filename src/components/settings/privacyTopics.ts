import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Blend from 'lucide-react-native/icons/blend';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { Tone } from '@/theme';

interface PrivacyTopic {
  title: string;
  tone: Tone;
  statements: { icon: LucideIcon; title: string; message: string }[];
}

export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    title: 'Only on this phone',
    tone: 'positive',
    statements: [
      {
        icon: Smartphone,
        title: 'Every figure and every word',
        message: 'Your income, hours, household, decisions, notes and plans are never sent to us.',
      },
      {
        icon: CloudOff,
        title: 'Not in your backups',
        message: 'iCloud and Google backups leave them out, and so cannot bring them back.',
      },
      {
        icon: Share,
        title: 'Shared only by you',
        message:
          'A share card shows bands, never your exact income. A kit’s PDF does hold your figures. Each goes only where you send it.',
      },
    ],
  },
  {
    title: 'On our server, if you sign in',
    tone: 'info',
    statements: [
      {
        icon: KeyRound,
        title: 'An account without a name',
        message:
          'A one-way code for your Apple or Google sign-in, and when you last used it. We store no name or email.',
      },
      {
        icon: ReceiptText,
        title: 'Your purchases',
        message:
          'The store’s receipt number and a random code for the decision. The store handles the payment.',
      },
      {
        icon: Blend,
        title: 'Member Twin, if you opt in',
        message:
          'One of ten income bands, a world region and a career stage, with your matches and fixed messages. A twin sees nothing else.',
      },
    ],
  },
  {
    title: 'Removing it',
    tone: 'neutral',
    statements: [
      {
        icon: Eraser,
        title: 'Clear local data',
        message: 'Erases all that Wagedial keeps on this phone, and signs you out.',
      },
      {
        icon: Trash2,
        title: 'Delete account',
        message: 'Removes your account, purchases, matches and messages, then clears this phone.',
      },
      {
        icon: Ban,
        title: 'What stays, for safety',
        message:
          'Blocks, reports and a suspension stay under the one-way code, so deleting an account and joining again does not lift them.',
      },
      {
        icon: Shield,
        title: 'Past twins can still block or report',
        message:
          'The dates of a match stay under that code while it is one of your twin’s last 20, and for at least 30 days after it ended. They are not told that you deleted your account.',
      },
    ],
  },
];

import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Workflow from 'lucide-react-native/icons/workflow';

import type { OperatingSystem } from '../../domain/services';

export type PreviewKind =
  'iosWidgets' | 'androidWidgets' | 'controls' | 'tiles' | 'phrases' | 'shortcuts';

interface HelpTopic {
  label: string;
  previewKind: PreviewKind;
  instructions: { icon: LucideIcon; title: string; subtitle: string }[];
}

type HelpTopics = [HelpTopic, ...HelpTopic[]];

/** Must match `targets/widgets/` and `native/ios/`. */
const IOS_TOPICS: HelpTopics = [
  {
    label: 'Widgets',
    previewKind: 'iosWidgets',
    instructions: [
      {
        icon: LayoutGrid,
        title: 'Home Screen',
        subtitle:
          'Touch and hold the Home Screen, then tap Edit, Add Widget and AV Remote. Choose Scenes, Remote or Scene.',
      },
      {
        icon: Pencil,
        title: 'Choose a widget’s scene',
        subtitle: 'Touch and hold a Scene widget, then tap Edit Widget.',
      },
      {
        icon: Lock,
        title: 'Lock Screen',
        subtitle:
          'Touch and hold the Lock Screen, tap Customize, then tap the widget area. Choose Scene, Mute or Remote.',
      },
      {
        icon: Timer,
        title: 'Sleep timer',
        subtitle: 'Its countdown appears on the Lock Screen by itself, with a cancel button.',
      },
    ],
  },
  {
    label: 'Controls',
    previewKind: 'controls',
    instructions: [
      {
        icon: ToggleRight,
        title: 'Control Center',
        subtitle: 'Open Control Center, tap +, then Add a Control, and search for AV Remote.',
      },
      {
        icon: Lock,
        title: 'Lock Screen buttons',
        subtitle: 'While you customize the Lock Screen, remove a button at the bottom and tap +.',
      },
      {
        icon: CircleDot,
        title: 'Action button',
        subtitle: 'If your iPhone has one, open its Settings, then Action Button and Controls.',
      },
    ],
  },
  {
    label: 'Siri',
    previewKind: 'phrases',
    instructions: [
      {
        icon: Mic,
        title: 'Nothing to set up',
        subtitle: 'Say any of these to Siri, with the name of one of your own scenes.',
      },
      {
        icon: Volume2,
        title: 'Saying a volume',
        subtitle:
          'Siri asks for a number. A negative one, like minus 30, is in decibels. Any other is on the receiver’s scale, where 0 is silence.',
      },
      {
        icon: Workflow,
        title: 'Shortcuts',
        subtitle:
          'The Shortcuts app lists the same actions under AV Remote, for your own shortcuts and automations.',
      },
    ],
  },
];

/** Must match `src/widgets/android/` and `native/android/`. */
const ANDROID_TOPICS: HelpTopics = [
  {
    label: 'Widgets',
    previewKind: 'androidWidgets',
    instructions: [
      {
        icon: LayoutGrid,
        title: 'Home screen',
        subtitle:
          'Touch and hold the Home screen, then tap Widgets and AV Remote. Choose Scenes or Remote. Enlarge Scenes to see more of them.',
      },
      {
        icon: Timer,
        title: 'Sleep timer',
        subtitle: 'Allow notifications to see its countdown, with a cancel button.',
      },
    ],
  },
  {
    label: 'Tiles',
    previewKind: 'tiles',
    instructions: [
      {
        icon: ToggleRight,
        title: 'Quick Settings',
        subtitle:
          'Open Quick Settings and tap the pencil. Add Receiver power, Receiver mute or Receiver Night Mode.',
      },
    ],
  },
  {
    label: 'Shortcuts',
    previewKind: 'shortcuts',
    instructions: [
      {
        icon: AppWindow,
        title: 'App icon',
        subtitle:
          'Touch and hold the app’s icon to see your first four scenes. Drag one out to keep it on the Home screen. Allow the app’s notifications to see each result.',
      },
    ],
  },
];

export const WIDGETS_HELP: Record<OperatingSystem, { title: string; topics: HelpTopics }> = {
  ios: { title: 'Widgets and voice', topics: IOS_TOPICS },
  android: { title: 'Widgets and tiles', topics: ANDROID_TOPICS },
};

/** Each one fills in a phrase of `native/ios/ReceiverShortcuts.swift`. */
export const SIRI_PHRASES = [
  'Run Movie night in AV Remote',
  'Mute AV Remote',
  'Turn off AV Remote',
  'Set the volume in AV Remote',
  'Change the input in AV Remote',
  'Turn on Night Mode in AV Remote',
  'Start the sleep timer in AV Remote',
];

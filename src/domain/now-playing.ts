export type PlaybackCommand = 'play' | 'pause' | 'stop' | 'next' | 'previous';

import { formatModel } from '../receivers/format-capabilities';
import { joinCaption, MODE_LABELS } from '../receivers/receiver-caption';
import type { PassedTest } from './use-connection-test';

export function describePassedTest({ receiver, storedName }: PassedTest): {
  title: string;
  message: string;
} {
  return {
    title: `${storedName ?? receiver.name} is ready`,
    message:
      storedName === null
        ? joinCaption(formatModel(receiver), MODE_LABELS[receiver.mode])
        : 'Saving keeps its scenes and limits.',
  };
}

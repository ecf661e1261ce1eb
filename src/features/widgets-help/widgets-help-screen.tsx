import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { SegmentedControl } from '../../components/segmented-control';
import { getDefaultReceiver } from '../../storage/receivers';
import { useStored } from '../runtime/use-stored';
import { HELP_TOPICS, WIDGETS_HELP_TITLE } from './help-topics';
import { TopicPreview } from './topic-preview';

const TOPIC_OPTIONS = HELP_TOPICS.map(({ label }, index) => ({ value: index, label }));

export function WidgetsHelpScreen(): ReactElement {
  const receiverName = useStored((store) => getDefaultReceiver(store)?.name ?? '');
  const [topicIndex, setTopicIndex] = useState(0);
  const topic = HELP_TOPICS[topicIndex] ?? HELP_TOPICS[0];
  return (
    <Screen header={<CompactHeader title={WIDGETS_HELP_TITLE} onBack={() => router.back()} />}>
      <SegmentedControl
        label="Topic"
        options={TOPIC_OPTIONS}
        value={topicIndex}
        onChange={setTopicIndex}
      />
      <TopicPreview kind={topic.previewKind} />
      <ListSection
        footer={`These work on your home Wi-Fi without opening the app, and keep to your volume limit and Night Mode. Power, mute and volume go to ${receiverName}, your default receiver.`}
      >
        {topic.instructions.map((instruction) => (
          <ListRow key={instruction.title} {...instruction} />
        ))}
      </ListSection>
    </Screen>
  );
}

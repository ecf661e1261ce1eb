import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { SegmentedControl } from '../../components/segmented-control';
import { getDefaultReceiver } from '../../storage/receivers';
import { useServices } from '../runtime/runtime-context';
import { useStored } from '../runtime/use-stored';
import { WIDGETS_HELP } from './help-topics';
import { TopicPreview } from './topic-preview';

export function WidgetsHelpScreen(): ReactElement {
  const receiverName = useStored((store) => getDefaultReceiver(store)?.name ?? '');
  const { title, topics } = WIDGETS_HELP[useServices().operatingSystem];
  const [topicIndex, setTopicIndex] = useState(0);
  const topic = topics[topicIndex] ?? topics[0];
  return (
    <Screen header={<CompactHeader title={title} onBack={() => router.back()} />}>
      <SegmentedControl
        label="Topic"
        options={topics.map(({ label }, index) => ({ value: index, label }))}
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

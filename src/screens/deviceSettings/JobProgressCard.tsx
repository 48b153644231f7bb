import { ACTIVE_FIRMWARE_STAGES } from '@sconce/core/model';
import type { FirmwareJob } from '@sconce/core/model';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { TONE_STYLES } from '../../constants/tones';
import { formatPercent } from '../../utils/text';

const STAGE_TONES = {
  downloading: 'brand',
  installing: 'brand',
  rebooting: 'brand',
  done: 'success',
  failed: 'danger',
} as const;

function renderStageMark(job: FirmwareJob, stageIndex: number): ReactNode {
  const reachedIndex = ACTIVE_FIRMWARE_STAGES.findIndex(
    (stage) => stage === (job.failedStage ?? job.stage),
  );
  if (job.stage === 'done' || stageIndex < reachedIndex)
    return <Icon name="checkmark-circle" color="success" />;
  if (stageIndex > reachedIndex) return <Icon name="ellipse-outline" color="muted" />;
  return job.stage === 'failed' ? <Icon name="close-circle" color="danger" /> : <Spinner />;
}

interface JobProgressCardProps {
  job: FirmwareJob;
}

export function JobProgressCard({ job }: JobProgressCardProps): ReactNode {
  const tone = STAGE_TONES[job.stage];
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <Announcement
          testID="update-stage"
          variant="heading"
          color={TONE_STYLES[tone].color}
          className="flex-1"
        >
          {job.failedStage ? `Failed while ${job.failedStage}` : capitalize(job.stage)}
        </Announcement>
        <Text variant="title">{formatPercent(job.progress)}</Text>
      </View>
      <ProgressBar label="Update progress" percent={job.progress} tone={tone} />
      {ACTIVE_FIRMWARE_STAGES.map((stage, index) => (
        <View key={stage} aria-hidden className="flex-row items-center gap-2">
          {renderStageMark(job, index)}
          <Text>{capitalize(stage)}</Text>
        </View>
      ))}
    </Card>
  );
}

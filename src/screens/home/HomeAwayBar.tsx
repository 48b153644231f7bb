import { useNavigation } from '@react-navigation/native';
import { routineKindSchema } from '@sconce/core/model';
import type { RoutineKind } from '@sconce/core/model';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { ROUTINE_LABELS } from '../../utils/routineSteps';
import { RUN_STATE_CHIPS, RunSheet } from './RunSheet';

const ROUTINE_ICONS = { leaving: 'exit-outline', returning: 'enter-outline' } as const;

export function HomeAwayBar(): ReactNode {
  const navigation = useNavigation();
  const { routines } = useServices();
  const { home, routineActions } = useOpenHome();
  const lastRun = useAppStore('runs', (runs) => runs.lastRunByHome[home.id]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const runningKind = lastRun?.state === 'running' ? lastRun.kind : undefined;

  function startRoutine(kind: RoutineKind): void {
    if (routineActions[kind].length === 0) return navigation.navigate('Routine', { kind });
    void routines.runRoutine(kind);
    setIsSheetOpen(true);
  }

  const accessory = (
    <View className="-my-3 -mr-2 flex-row items-center">
      {lastRun && (
        <Touchable
          aria-label={`Last run: ${ROUTINE_LABELS[lastRun.kind]}, ${RUN_STATE_CHIPS[lastRun.state].label}`}
          onPress={() => setIsSheetOpen(true)}
          className="justify-center"
        >
          <Chip {...RUN_STATE_CHIPS[lastRun.state]} />
        </Touchable>
      )}
      <IconButton
        icon="create-outline"
        label="Edit routines"
        color="muted"
        onPress={() => navigation.navigate('Routine', { kind: 'leaving' })}
      />
    </View>
  );

  return (
    <View>
      <Card title="Home & Away" accessory={accessory}>
        <View className="flex-row flex-wrap gap-2">
          {routineKindSchema.options.map((kind) => (
            <Button
              key={kind}
              label={ROUTINE_LABELS[kind]}
              icon={ROUTINE_ICONS[kind]}
              variant="outlined"
              isCompact
              isDisabled={runningKind !== undefined && runningKind !== kind}
              className="min-w-[45%] grow"
              onPress={() => startRoutine(kind)}
            />
          ))}
        </View>
      </Card>
      {isSheetOpen && lastRun && <RunSheet run={lastRun} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

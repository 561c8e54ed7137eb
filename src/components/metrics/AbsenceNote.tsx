import { useState } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { DemographicsSheet } from '@/components/demographics/Demographics.sheet';
import { useConnect } from '@/contexts/ConnectProvider';
import { BASELINE_DAY_COUNT, MIN_BASELINE_VALUE_COUNT } from '@/domain/baselines';
import { STRESS_FORMULA } from '@/domain/scores/stress-score';
import type { Absence } from '@/lib/metrics/absence';

const EXPLANATIONS: Record<Absence['kind'], string> = {
  noData: 'Anything recorded on this day appears here once it has synced.',
  nightInProgress: 'This appears once your night has ended and your band has synced.',
  missingInputs: 'Dawnline leaves the figure out rather than guess a reading.',
  buildingBaseline: `Your usual range needs ${MIN_BASELINE_VALUE_COUNT} nights of readings within ${BASELINE_DAY_COUNT} days. Keep wearing your band to bed.`,
  insufficientHeartRate: `The score needs heart rate for ${STRESS_FORMULA.minCoveragePct}% of the night and the 2 hours before it.`,
  missingBirthYear: 'The estimate starts from your age. Your birth year stays on this phone.',
  underMinimumAge: 'The reference values behind it cover adults only.',
  loading: 'This appears as soon as the sync has brought these days in.',
  needsAccess: 'Dawnline isn’t allowed to read this data yet.',
};

/** Says why a metric has no value, and offers the action that would give it one. Goes in a card. */
export function AbsenceNote({ absence }: { absence: Absence }) {
  const [isEditingBirthYear, setIsEditingBirthYear] = useState(false);
  const { connect, isConnecting } = useConnect();

  return (
    <View className="items-center gap-3 self-stretch py-1">
      <View accessible className="gap-1 self-stretch">
        <AppText variant="label" className="text-center">
          {absence.message}
        </AppText>
        <AppText variant="caption" tone="muted" className="text-center">
          {EXPLANATIONS[absence.kind]}
        </AppText>
      </View>
      {absence.kind === 'needsAccess' && (
        <AppButton
          isCompact
          label="Allow access"
          isBusy={isConnecting}
          onPress={connect}
          className="max-w-full"
        />
      )}
      {absence.kind === 'missingBirthYear' && (
        <AppButton
          isCompact
          label="Add birth year"
          onPress={() => setIsEditingBirthYear(true)}
          className="max-w-full"
        />
      )}
      <DemographicsSheet isOpen={isEditingBirthYear} onClose={() => setIsEditingBirthYear(false)} />
    </View>
  );
}

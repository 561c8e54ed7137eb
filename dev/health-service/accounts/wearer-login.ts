import {
  DAY_MS,
  getUtcMidnight,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/dates';
import type { Workout } from '@/domain/records';
import type { BandDay, BandSleep, HeartRateBlock } from '@dev/sample/band-history.types';
import { getWearerEndTime, type Wearer, type WearerSleep, type WearerWorkout } from '../wearer';
import type { Account, Login } from './account.types';
import { getNoonOffsetMin } from './noon-offset';

/** The display names whose exercise type is not the name itself. */
const WORKOUT_TYPE_BY_NAME = new Map([
  ['Walk', 'walking'],
  ['Run', 'running'],
  ['Bike', 'biking'],
  ['Hike', 'hiking'],
  ['Swim', 'swimming'],
]);

function parseStart<Item extends { start: string }>(item: Item) {
  return { ...item, start: Date.parse(item.start) };
}

function toBandSleep(session: WearerSleep): BandSleep {
  const endUtc = Date.parse(session.end);
  return {
    id: session.id,
    localDate: toLocalDate(endUtc, session.endOffsetMin),
    startUtc: Date.parse(session.start),
    endUtc,
    startOffsetMin: session.startOffsetMin,
    endOffsetMin: session.endOffsetMin,
    durationMin: session.minutesAsleep,
    deepMin: session.stageMinutes?.deep ?? null,
    lightMin: session.stageMinutes?.light ?? null,
    remMin: session.stageMinutes?.rem ?? null,
    wakeMin: session.stageMinutes?.wake ?? session.minutesAwake ?? null,
    isMain: session.main === true,
    isNap: session.main === false,
    isProcessed: true,
    stages: session.stages?.map(parseStart) ?? [],
    shortWakes: session.shortWakes?.map(parseStart),
  };
}

function toWorkout(workout: WearerWorkout): Workout {
  const startUtc = Date.parse(workout.start);
  return {
    id: workout.id,
    localDate: toLocalDate(startUtc, workout.offsetMin),
    type: WORKOUT_TYPE_BY_NAME.get(workout.type) ?? workout.type.toLowerCase().replace(/\W+/g, '_'),
    name: workout.type,
    startUtc,
    endUtc: startUtc + workout.durationMin * MINUTE_MS,
    offsetMin: workout.offsetMin,
    durationMin: workout.durationMin,
    avgHr: workout.avgHr ?? null,
    calories: workout.calories ?? null,
    zoneMin: workout.zoneMin ?? null,
  };
}

function sortByStart<Item extends { startUtc: Instant }>(items: Item[] = []): Item[] {
  return items.sort((first, second) => first.startUtc - second.startUtc);
}

function indexDays(wearer: Wearer): Map<LocalDate, BandDay> {
  const days = new Map<LocalDate, BandDay>();
  function ensureDay(date: LocalDate, offsetMin?: number): BandDay {
    const day = days.get(date) ?? {
      date,
      offsetMin: offsetMin ?? getNoonOffsetMin(date, wearer.timeZone),
      sleep: [],
      workouts: [],
      totals: {},
      nightly: {},
    };
    days.set(date, day);
    return day;
  }

  for (const values of wearer.days ?? []) {
    const { date, offsetMin, steps, activeMin, zoneMin, weightKg, ...nightly } = values;
    const totals = { steps, activeMin, zoneMin };
    Object.assign(ensureDay(date, offsetMin), { totals, nightly, weightKg });
  }
  for (const session of sortByStart(wearer.sleep?.map(toBandSleep))) {
    ensureDay(session.localDate, session.endOffsetMin).sleep.push(session);
  }
  for (const workout of sortByStart(wearer.workouts?.map(toWorkout))) {
    ensureDay(workout.localDate, workout.offsetMin).workouts.push(workout);
  }
  return days;
}

/** Regroups the file's blocks into UTC days, keyed by their start. */
function indexHeartRate(wearer: Wearer): Map<Instant, HeartRateBlock> {
  const blocks = new Map<Instant, HeartRateBlock>();
  for (const fileBlock of wearer.heartRate?.map(parseStart) ?? []) {
    fileBlock.bpm.forEach((bpm, index) => {
      if (bpm === null) return;
      const time = fileBlock.start + index * MINUTE_MS;
      const start = time - (time % DAY_MS);
      const block = blocks.get(start) ?? { start, bpm: new Uint8Array(MINUTES_PER_DAY) };
      block.bpm[Math.floor((time - start) / MINUTE_MS)] = Math.round(bpm);
      blocks.set(start, block);
    });
  }
  return blocks;
}

export function createWearerLogin(wearer: Wearer): Login {
  const days = indexDays(wearer);
  const heartRateBlocks = indexHeartRate(wearer);
  const account: Account = {
    id: wearer.id,
    timeZone: wearer.timeZone,
    finalUploadTime: getWearerEndTime(wearer),
    history: {
      firstDate: wearer.from,
      getDay: (date) => days.get(date),
      getHeartRate: (date) => heartRateBlocks.get(getUtcMidnight(date)),
    },
  };
  return {
    id: wearer.id,
    title: wearer.id,
    description: `Wearer file, ${wearer.from} to ${wearer.to}`,
    openAccount: () => account,
  };
}

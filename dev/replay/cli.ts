import { parseArgs } from 'node:util';
import { SEXES, type Sex } from '@/domain/records';
import { isLoopbackUrl } from '@dev/health-service/http';
import { startHealthService } from '@dev/health-service/server';
import { getWearerEndTime, loadWearerFile } from '@dev/health-service/wearer';
import { parseInteger, parseNow } from '@dev/node/cli-arguments';
import { writeExportFile } from '@dev/node/export-file';
import { runReplay } from './replay';

const USAGE = `Usage: npm run replay -- (WEARER | --service URL) [--now ISO] [--zone IANA] [--days N]
  [--db FILE] [--background] [--birth-year Y] [--sex male|female] [--out FILE]`;
const MAX_DAY_COUNT = 20_000;

function parseSex(text: string): Sex {
  const sex = SEXES.find((candidate) => candidate === text.toLowerCase());
  if (!sex) throw new Error(`--sex must be male or female; received "${text}".`);
  return sex;
}

function parseOptional<Value>(text: string | undefined, parse: (text: string) => Value) {
  return text === undefined ? undefined : parse(text);
}

async function runCli(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      service: { type: 'string' },
      now: { type: 'string' },
      zone: { type: 'string' },
      days: { type: 'string' },
      db: { type: 'string' },
      background: { type: 'boolean' },
      'birth-year': { type: 'string' },
      sex: { type: 'string' },
      out: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length + (values.service ? 1 : 0) !== 1) {
    throw new Error(`Expected one wearer file or --service.\n${USAGE}`);
  }
  if (values.service && !isLoopbackUrl(values.service)) {
    throw new Error(
      `--service must be the loopback URL of a stand-in; received "${values.service}".`,
    );
  }

  const wearer = parseOptional(positionals[0], loadWearerFile);
  // Intl rejects an unknown zone, and resolves an undefined one to the process's.
  const { timeZone } = new Intl.DateTimeFormat('en', {
    timeZone: values.zone ?? wearer?.timeZone,
  }).resolvedOptions();
  const defaultNow = wearer ? getWearerEndTime(wearer) : Date.now();
  const options = {
    timeZone,
    now: parseOptional(values.now, (text) => parseNow(text, timeZone)) ?? defaultNow,
    historyDayCount: parseOptional(values.days, (text) =>
      parseInteger('--days', text, MAX_DAY_COUNT, 1),
    ),
    birthYear: parseOptional(values['birth-year'], (text) =>
      parseInteger('--birth-year', text, 2100, 1900),
    ),
    sex: parseOptional(values.sex, parseSex),
    databasePath: values.db,
    isBackground: values.background,
  };

  const service = wearer && (await startHealthService({ wearer, now: () => options.now }));
  try {
    const serviceUrl = new URL(service?.url ?? values.service ?? '').origin;
    const { runtime, summary } = await runReplay({ ...options, serviceUrl });
    if (values.out) await writeExportFile(runtime, values.out);
    await runtime.userDataset.database.close();
    console.log(JSON.stringify(summary));
  } finally {
    await service?.close();
  }
}

runCli().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

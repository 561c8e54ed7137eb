import * as z from 'zod/mini';
import type { Device } from '@/domain/records';
import { HealthSourceError } from '@/services/health/health-source-error';
import type { ApiClient } from '../http/api-client';
import { fetchAllItems, type PagedRequest } from '../http/paging';
import { createNumberSchema, instantSchema, resourceIdSchema } from './wire-schemas';

const DEVICES_REQUEST: PagedRequest = {
  method: 'GET',
  path: 'pairedDevices',
  params: { pageSize: '100' },
  itemsKey: 'pairedDevices',
};

/** The service lists the phone as a tracker of this model. */
const PHONE_MODEL = 'MobileTrack';

const DEFAULT_MODEL = 'Fitness band';

const pairedDeviceSchema = z
  .object({
    name: z.optional(resourceIdSchema),
    deviceType: z.optional(z.string()),
    deviceVersion: z.optional(z.string()),
    batteryLevel: z.catch(z.optional(createNumberSchema(0, 100)), undefined),
    batteryStatus: z.optional(z.unknown()),
    lastSyncTime: z.optional(instantSchema),
  })
  .check(z.refine((device) => Boolean(device.name || device.deviceVersion)));

function toDevice(device: z.output<typeof pairedDeviceSchema>): Device {
  const model = device.deviceVersion || DEFAULT_MODEL;
  return {
    id: device.name || model,
    model,
    // The service can omit a `batteryLevel` of 0.
    batteryPct: device.batteryLevel ?? (device.batteryStatus === 'Empty' ? 0 : null),
    lastSyncTime: device.lastSyncTime ?? null,
  };
}

export async function fetchLatestBand(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<Device | null> {
  const items = await fetchAllItems(apiClient, DEVICES_REQUEST, signal);
  const devices = items.flatMap((item) => pairedDeviceSchema.safeParse(item).data ?? []);
  const [latestBand] = devices
    .filter((device) => device.deviceType !== 'SCALE' && device.deviceVersion !== PHONE_MODEL)
    .map(toDevice)
    .sort((first, second) => (second.lastSyncTime ?? 0) - (first.lastSyncTime ?? 0));
  if (!latestBand && devices.length < items.length) {
    throw new HealthSourceError(
      'malformed',
      'pairedDevices returned an invalid device and no band.',
    );
  }
  return latestBand ?? null;
}

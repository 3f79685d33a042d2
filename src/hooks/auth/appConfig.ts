import { type UseQueryResult, keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { type AppConfig, getAppConfigOptions } from '@/services/api/generated';

export function useAppConfigQuery(): UseQueryResult<AppConfig> {
  // The placeholder keeps the value while the cache is cleared between sessions.
  return useQuery({ ...getAppConfigOptions(), placeholderData: keepPreviousData });
}

export function isVersionLower(version: string, otherVersion: string): boolean {
  const parts = version.split('.').map(Number);
  const differences = otherVersion.split('.').map((part, index) => (parts[index] ?? 0) - Number(part));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

export function useIsUpdateRequired(): boolean {
  const { appVersion } = useDeviceServices().system;
  const { data: config } = useAppConfigQuery();
  return config !== undefined && isVersionLower(appVersion, config.minimum_app_version);
}

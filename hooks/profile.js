import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext.js';
import { NONE, useOwnQuery } from './queries.js';

export const useOwnProfile = () => useOwnQuery(useServices().profiles.ownQuery);

export const usePlayer = (profileId, options) =>
  useQuery({ ...useServices().profiles.playerQuery(profileId), ...options });

export const useAvatarUri = (url) =>
  useQuery({ ...useServices().profiles.avatarQuery(url), enabled: Boolean(url) }).data;

export const useOwnEquipment = () => useOwnQuery(useServices().equipment.ownQuery);

export const usePlayerEquipment = (profileId) =>
  useQuery(useServices().equipment.playerQuery(profileId));

/** Looks up the present name of one of the player's guns, retired ones included. */
export function useGunName() {
  const equipment = useOwnEquipment().data ?? NONE;
  return (equipmentId) => equipment.find(({ id }) => id === equipmentId)?.name;
}

import type { ActorContext } from '../../context.js';
import { canReadCheck, loadCheck } from '../hygiene/check-queries.js';
import type { HolderType, MediaFile } from './tables.js';

/** Whether the actor may read the record with this id. */
const holderRules: Record<HolderType, (context: ActorContext, id: string) => Promise<boolean>> = {
  post: async () => true,
  video: async () => true,
  hygiene_check: async (context, id) => canReadCheck(context, await loadCheck(context, id)),
};

/** A file of the actor's company is readable by its uploader, and by whoever may read the record that holds it. */
export async function canReadFile(context: ActorContext, file: MediaFile): Promise<boolean> {
  if (file.uploaderId === context.actor.id) return true;
  if (file.holderId === null) return false;
  const [holderType, id] = file.holderId.split(':') as [HolderType, string];
  return holderRules[holderType](context, id);
}

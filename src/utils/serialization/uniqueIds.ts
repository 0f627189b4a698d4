import type { IdGenerator } from "../id";
import type { Project } from "../project/schema";

/** A project id is a route segment, beside the static route /projects/new. */
const ROUTABLE_ID = /^(?!(?:new|index)$)[\w-]+$/;

/** Regenerates each id that `isAvailable` rejects or that an earlier item already has. */
export function assignUniqueIds<Item extends { id: string }>(
  items: readonly Item[],
  generateId: IdGenerator,
  isAvailable: (id: string) => boolean = () => true,
): Item[] {
  const usedIds = new Set<string>();
  return items.map((item) => {
    const id = !usedIds.has(item.id) && isAvailable(item.id) ? item.id : generateId();
    usedIds.add(id);
    return { ...item, id };
  });
}

/**
 * Makes project ids unique in the library, and segment ids unique in their project. A project that
 * gets a new id gets new segment ids too, like a duplicate.
 */
export function assignUniqueProjectIds(
  projects: readonly Project[],
  generateId: IdGenerator,
  isAvailable: (id: string) => boolean = () => true,
): Project[] {
  return assignUniqueIds(projects, generateId, (id) => ROUTABLE_ID.test(id) && isAvailable(id)).map(
    (project, index) => {
      const hasOriginalId = project.id === projects[index]?.id;
      return {
        ...project,
        segments: assignUniqueIds(project.segments, generateId, () => hasOriginalId),
      };
    },
  );
}

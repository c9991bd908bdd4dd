import { getEntityKey, type OutboxFailure, type OutboxItem } from './item';

// Each rule returns the same object for an item that it leaves unchanged.
type Items = readonly OutboxItem[];

function isSameEntity(first: OutboxItem, second: OutboxItem): boolean {
  return first.entityId === second.entityId && first.resource === second.resource;
}

/**
 * An edit rewrites the entity's waiting items, so a refused create is sent again with the corrected
 * content. The update is queued even then: the server may already hold the row, and answers a
 * replayed create without applying it.
 */
function addUpdate(items: Items, update: OutboxItem): Items {
  const { payload, dependencyKeys } = update;
  const isRewritten = (item: OutboxItem): boolean =>
    isSameEntity(item, update) && item.action !== 'delete';

  const rewrittenItems = items.map((item) =>
    isRewritten(item) ? { ...item, payload, dependencyKeys, failure: null } : item,
  );
  const hasUpdate = items.some((item) => isRewritten(item) && item.action === 'update');

  return hasUpdate ? rewrittenItems : [...rewrittenItems, update];
}

/** A delete supersedes everything but a pending create, on which other entities may depend. */
function addDelete(items: Items, deletion: OutboxItem): Items {
  const isSuperseded = (item: OutboxItem): boolean =>
    isSameEntity(item, deletion) && (item.action !== 'create' || item.failure !== null);

  return [...items.filter((item) => !isSuperseded(item)), deletion];
}

export function addItem(items: Items, newItem: OutboxItem): Items {
  if (newItem.action === 'delete') {
    return addDelete(items, newItem);
  }

  // A second create of a waiting entity is an edit of it.
  if (newItem.action === 'update' || items.some((item) => isSameEntity(item, newItem))) {
    return addUpdate(items, { ...newItem, action: 'update' });
  }

  return [...items, newItem];
}

export function removeItem(items: Items, removedItem: OutboxItem): Items {
  return items.filter((item) => item !== removedItem);
}

/** Marks `refusedItem` as failed, or drops it if the user has deleted the entity since. */
export function failItem(items: Items, refusedItem: OutboxItem, failure: OutboxFailure): Items {
  const isDeletedLater = items.some(
    (item) =>
      item.action === 'delete' &&
      item.sequence > refusedItem.sequence &&
      isSameEntity(item, refusedItem),
  );

  if (isDeletedLater) {
    return removeItem(items, refusedItem);
  }

  return items.map((item) => (item === refusedItem ? { ...item, failure } : item));
}

export function clearFailures(items: Items, entityKey: string): Items {
  return items.map((item) =>
    item.failure !== null && getEntityKey(item) === entityKey ? { ...item, failure: null } : item,
  );
}

/** Returns the entity's items and, if it never reached the server, those of its children. */
export function getDiscardedItems(items: Items, entityKey: string): Items {
  const isUnsent = items.some(
    (item) => item.action === 'create' && getEntityKey(item) === entityKey,
  );

  return items.filter(
    (item) => getEntityKey(item) === entityKey || (isUnsent && item.parentKey === entityKey),
  );
}

/** Returns whether `item` must wait for another one of `items`. */
export function isBlocked(items: Items, item: OutboxItem): boolean {
  return items.some((other) => {
    const isEarlier = other.sequence < item.sequence;

    if (isSameEntity(other, item)) {
      return isEarlier;
    }

    const otherKey = getEntityKey(other);
    const isDependency = item.parentKey === otherKey || item.dependencyKeys.includes(otherKey);

    // An edit can make an item refer to an entity that was created after it.
    return isDependency && (isEarlier || other.action === 'create');
  });
}

// AsyncStorage on Android cannot read a value over about 2 MB, so a large list is stored as 16 values. An item's shard
// is the first hex digit of its hash and never changes, so an interrupted write leaves every item old or new, not lost.

const SHARD_KEYS = [...'0123456789abcdef'];

export const getShardKey = (hash) => hash[0];

/** Returns the items of every shard stored under `name`. */
export async function readShards(storage, name) {
  const values = await Promise.all(SHARD_KEYS.map((shardKey) => storage.getItem(`${name}:${shardKey}`)));
  return values.flatMap((value) => JSON.parse(value) ?? []);
}

/**
 * Stores `items` under `name`.
 * @param {{ getHash: (item: any) => string, shardKeys?: string[] }} options Only the shards in `shardKeys` are written.
 */
export async function writeShards(storage, name, items, { getHash, shardKeys = SHARD_KEYS }) {
  const shards = new Map(shardKeys.map((shardKey) => [shardKey, []]));
  for (const item of items) shards.get(getShardKey(getHash(item)))?.push(item);
  await Promise.all(
    [...shards].map(([shardKey, shard]) => storage.setItem(`${name}:${shardKey}`, JSON.stringify(shard))),
  );
}

export async function removeShards(storage, name) {
  await Promise.all(SHARD_KEYS.map((shardKey) => storage.removeItem(`${name}:${shardKey}`)));
}

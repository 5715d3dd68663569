export async function removePresence(_ctx, _memberId, _transaction) {}

export async function followProfile(_ctx, _me, _transaction) {}

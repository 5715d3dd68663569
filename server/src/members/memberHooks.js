/**
 * Runs each feature's `hookName` in reverse feature order, so that a hook runs before those of its dependencies.
 * @param {'onSignUp' | 'onSuspend' | 'onDelete'} hookName
 */
export async function runMemberHooks(ctx, hookName, memberId, transaction) {
  for (const feature of ctx.features.toReversed()) await feature[hookName]?.(ctx, memberId, transaction);
}

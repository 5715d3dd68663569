/** Signs up a member with the moderator role. */
export async function signUpModerator(server) {
  const moderator = await server.signUp();
  await server.ctx.models.Member.update({ moderator: true }, { where: { id: moderator.id } });
  return moderator;
}

/** Sends a report and returns its id, which the API does not disclose to the reporter. */
export async function sendReport(server, reporter, report) {
  await reporter.post('/reports', { kind: 'person', reason: 'spam', ...report });
  const where = { reporterId: reporter.id, targetId: report.targetId };
  const { id } = await server.ctx.models.Report.findOne({ where, order: [['seq', 'DESC']] });
  return id;
}

/** Has a new moderator report and suspend `member`. Returns a function that lifts the suspension. */
export async function suspendMember(server, member) {
  const moderator = await signUpModerator(server);
  const reportId = await sendReport(server, moderator, { targetId: member.id });
  await moderator.post(`/moderation/reports/${reportId}/suspend`);
  const suspension = await server.ctx.models.Suspension.findOne({ where: { memberId: member.id } });
  return () => moderator.post(`/moderation/suspensions/${suspension.id}/restore`);
}

export const paymentApproval = {};

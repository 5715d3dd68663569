/** The token in an `Authorization: Bearer` header, if there is one. */
export const bearerToken = ({ authorization = '' }) => /^Bearer +(\S+)$/i.exec(authorization)?.[1];

import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, DOUBLE, JSON, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('Presence', {
    memberId: { type: UUID, primaryKey: true },
    lat: DOUBLE,
    lng: DOUBLE,
    geohash: TEXT,
    updatedAt: DATE,
    card: JSON,
    links: JSON,
    isRough: BOOLEAN,
    visibleUntil: DATE,
    linksUntil: DATE,
  });
}

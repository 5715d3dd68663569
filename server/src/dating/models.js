import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { ARRAY, BOOLEAN, DATE, DATEONLY, DOUBLE, SMALLINT, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('DatingProfile', {
    id: randomId(),
    memberId: UUID,
    name: TEXT,
    photoIds: ARRAY(UUID),
    bio: TEXT,
    birthDate: DATEONLY,
    gender: TEXT,
    interestedIn: ARRAY(TEXT),
    ageMin: SMALLINT,
    ageMax: SMALLINT,
    maxKm: SMALLINT,
    lat: DOUBLE,
    lng: DOUBLE,
    placeName: TEXT,
    tz: TEXT,
    paused: BOOLEAN,
    createdAt: DATE,
  });

  sequelize.define('Swipe', {
    fromId: { type: UUID, primaryKey: true },
    toId: { type: UUID, primaryKey: true },
    liked: BOOLEAN,
    unmatched: BOOLEAN,
    at: DATE,
  });
}

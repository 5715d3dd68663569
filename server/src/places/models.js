import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { DATE, DOUBLE, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('SavedPlace', {
    id: randomId(),
    ownerId: UUID,
    name: TEXT,
    lat: DOUBLE,
    lng: DOUBLE,
    savedAt: DATE,
  });
}

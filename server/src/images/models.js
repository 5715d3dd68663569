import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BLOB, DATE, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define(
    'Image',
    { id: randomId(), ownerId: UUID, address: UUID, face: TEXT, bytes: BLOB, createdAt: DATE },
    { defaultScope: { attributes: { exclude: ['bytes'] } } },
  );
}

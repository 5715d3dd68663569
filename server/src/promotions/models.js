import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { DATE, DOUBLE, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const Promotion = sequelize.define('Promotion', {
    id: randomId(),
    ownerId: UUID,
    name: TEXT,
    category: TEXT,
    text: TEXT,
    imageId: UUID,
    link: TEXT,
    lat: DOUBLE,
    lng: DOUBLE,
    placeName: TEXT,
    expiresAt: DATE,
  });
  Promotion.belongsTo(sequelize.models.Image, { as: 'image', foreignKey: 'imageId' });

  sequelize.define('HiddenBusiness', {
    id: randomId(),
    memberId: UUID,
    ownerId: UUID,
    name: TEXT,
    category: TEXT,
    createdAt: DATE,
  });
}

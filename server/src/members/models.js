import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BOOLEAN, DATE, JSONB, SMALLINT, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const Member = sequelize.define('Member', {
    id: randomId(),
    email: TEXT,
    phone: TEXT,
    handle: TEXT,
    displayName: TEXT,
    bio: TEXT,
    photoId: UUID,
    hereFor: TEXT,
    visibility: JSONB,
    onMap: BOOLEAN,
    onMapUntil: DATE,
    broadcastLinks: BOOLEAN,
    broadcastUntil: DATE,
    roughPosition: BOOLEAN,
    hideOnSignIn: BOOLEAN,
    earlyUser: BOOLEAN,
    moderator: BOOLEAN,
    suspendedAt: DATE,
    createdAt: DATE,
  });

  const SocialLink = sequelize.define('SocialLink', {
    id: randomId(),
    memberId: UUID,
    platform: TEXT,
    url: TEXT,
    visible: BOOLEAN,
    position: SMALLINT,
  });

  Member.belongsTo(sequelize.models.Image, { as: 'photo', foreignKey: 'photoId' });
  Member.hasMany(SocialLink, { as: 'links', foreignKey: 'memberId' });

  // What the presenters need.
  Member.addScope('withProfile', {
    include: [{ association: 'photo', attributes: ['address'] }, { association: 'links' }],
  });
}

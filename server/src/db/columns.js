import { DataTypes } from 'sequelize';

/** A random primary key. Sequelize writes into a column's definition, so each model needs a fresh one. */
export const randomId = () => ({ type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 });

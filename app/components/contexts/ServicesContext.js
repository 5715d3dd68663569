import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('../../services/device').Services} */
export const useServices = () => use(ServicesContext);

export const LocationProvider = ({ children }) => children;

import { createContext, useContext } from 'react';
import { DEFAULT_CONFIG, type AppConfig } from '../../config';

export const ConfigContext = createContext(DEFAULT_CONFIG);

export function useConfig(): AppConfig {
  return useContext(ConfigContext);
}

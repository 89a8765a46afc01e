import {createContext, useContext} from 'react';

export const ApiUrlContext = createContext('');

export function useApiUrl(): string {
  return useContext(ApiUrlContext);
}

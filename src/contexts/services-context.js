import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/** Hands the entry point's backend and device services to the app. docs/phone-app.md lists them. */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext);
}

import { createContext, useContext } from 'react';

export const ReportInputContext = createContext<() => void>(() => undefined);

/** Returns a function that restarts the idle timer, for input that may involve no touch. */
export function useReportInput(): () => void {
  return useContext(ReportInputContext);
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { PrinterSettings } from '../../domain/setup/printerSettings';
import { selectPrinterSettings } from '../../store/selectors/printerSelectors';
import { useAppSelector } from '../app/reduxHooks';
import {
  getPrinterFormValues,
  printerFormSchema,
  type PrinterFormValues,
} from './setupFormSchemas';

export type PrinterForm = UseFormReturn<PrinterFormValues, unknown, PrinterSettings>;

/** The printer form, filled with the printer that is in use. */
export function usePrinterForm(): PrinterForm {
  const settings = useAppSelector(selectPrinterSettings);
  return useForm({
    resolver: zodResolver(printerFormSchema),
    defaultValues: getPrinterFormValues(settings),
  });
}

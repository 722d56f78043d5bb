import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { PrinterConfig } from '../../domain/setup/printerConfig';
import {
  getPrinterFormValues,
  printerFormSchema,
  type PrinterFormValues,
} from './setupFormSchemas';
import { selectPrinterConfig } from '../../store/selectors/printerSelectors';
import { useAppSelector } from '../app/reduxHooks';

export type PrinterForm = UseFormReturn<PrinterFormValues, unknown, PrinterConfig>;

/** The printer form, filled with the printer that is in use. */
export function usePrinterForm(): PrinterForm {
  const printerConfig = useAppSelector(selectPrinterConfig);
  return useForm({
    resolver: zodResolver(printerFormSchema),
    defaultValues: getPrinterFormValues(printerConfig),
  });
}

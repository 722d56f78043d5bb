import type { Customer } from '../domain/customer/customer';
import { baseApi } from './baseApi';
import { customerListSchema, customerSchema, type CustomerList } from './schemas/customers';

export const customersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchCustomers: build.query<CustomerList, string>({
      query: query => ({
        url: '/customers',
        params: { query },
        responseSchema: customerListSchema,
      }),
      providesTags: ['Customer'],
    }),
    getCustomer: build.query<Customer, string>({
      query: id => ({
        url: `/customers/${encodeURIComponent(id)}`,
        responseSchema: customerSchema,
      }),
      providesTags: ['Customer'],
    }),
  }),
});

export const { useSearchCustomersQuery, useGetCustomerQuery } = customersApi;

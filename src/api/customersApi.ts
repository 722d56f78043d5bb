import type { Customer, CustomerEnrollment } from '../domain/customer/customer';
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
    enrollCustomer: build.mutation<Customer, { id: string; enrollment: CustomerEnrollment }>({
      query: ({ id, enrollment }) => ({
        method: 'PUT',
        url: `/customers/${encodeURIComponent(id)}`,
        data: enrollment,
        responseSchema: customerSchema,
      }),
      invalidatesTags: ['Customer'],
    }),
  }),
});

export const { useSearchCustomersQuery, useGetCustomerQuery } = customersApi;

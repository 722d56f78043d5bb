import { heldCartSchema, type HeldCart } from '../domain/cart/cart';
import { baseApi } from './baseApi';
import {
  heldCartAcknowledgementSchema,
  heldCartListSchema,
  type HeldCartAcknowledgement,
  type HeldCartList,
} from './schemas/heldCarts';

export type CartRevision = Pick<HeldCart, 'id' | 'revision'>;

function getCartUrl(id: string): string {
  return `/held-carts/${encodeURIComponent(id)}`;
}

export const heldCartsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listHeldCarts: build.query<HeldCartList, void>({
      query: () => ({ url: '/held-carts', responseSchema: heldCartListSchema }),
      providesTags: ['HeldCarts'],
    }),
    saveHeldCart: build.mutation<HeldCartAcknowledgement, HeldCart>({
      query: cart => ({
        method: 'PUT',
        url: getCartUrl(cart.id),
        data: cart,
        responseSchema: heldCartAcknowledgementSchema,
      }),
      invalidatesTags: ['HeldCarts'],
    }),
    claimHeldCart: build.mutation<HeldCart, CartRevision>({
      query: ({ id, revision }) => ({
        method: 'POST',
        url: `${getCartUrl(id)}/claim`,
        data: { revision },
        responseSchema: heldCartSchema.refine(cart => cart.id === id),
      }),
      extraOptions: { shouldRetry: true },
      invalidatesTags: ['HeldCarts'],
    }),
    deleteHeldCart: build.mutation<HeldCartAcknowledgement, CartRevision>({
      query: ({ id, revision }) => ({
        method: 'DELETE',
        url: getCartUrl(id),
        params: { revision },
        responseSchema: heldCartAcknowledgementSchema,
      }),
      extraOptions: { shouldRetry: true },
      invalidatesTags: ['HeldCarts'],
    }),
  }),
});

export const { useListHeldCartsQuery } = heldCartsApi;

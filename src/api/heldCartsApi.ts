import type { CartRevision, HeldCart } from '../domain/cart/cart';
import { baseApi } from './baseApi';
import { fromWireHeldCart, toWireHeldCart } from './mappers';
import {
  heldCartAcknowledgementSchema,
  heldCartListSchema,
  heldCartSchema,
  type HeldCartAcknowledgement,
  type HeldCartList,
} from './schemas/heldCarts';

export type CartVersion = Pick<HeldCart, 'id' | 'revision' | 'updatedAt'>;

function getCartUrl(id: string): string {
  return `/held-carts/${encodeURIComponent(id)}`;
}

export const heldCartsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listHeldCarts: build.query<HeldCart[], void>({
      query: () => ({ url: '/held-carts', responseSchema: heldCartListSchema }),
      transformResponse: ({ carts }: HeldCartList) => carts.map(fromWireHeldCart),
      providesTags: ['HeldCarts'],
    }),
    // A mutation, because it must not share the response of a query that is already in flight.
    listHeldVersions: build.mutation<CartVersion[], void>({
      query: () => ({ url: '/held-carts', responseSchema: heldCartListSchema }),
      transformResponse: ({ carts }: HeldCartList) => carts,
    }),
    saveHeldCart: build.mutation<HeldCartAcknowledgement, HeldCart>({
      query: cart => ({
        method: 'PUT',
        url: getCartUrl(cart.id),
        data: toWireHeldCart(cart),
        responseSchema: heldCartAcknowledgementSchema,
        noContentBody: { id: cart.id },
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
      transformResponse: fromWireHeldCart,
      invalidatesTags: ['HeldCarts'],
    }),
    deleteHeldCart: build.mutation<HeldCartAcknowledgement, CartRevision>({
      query: ({ id, revision }) => ({
        method: 'DELETE',
        url: getCartUrl(id),
        params: { revision },
        responseSchema: heldCartAcknowledgementSchema,
        noContentBody: { id },
      }),
      invalidatesTags: ['HeldCarts'],
    }),
  }),
});

export const { useListHeldCartsQuery } = heldCartsApi;

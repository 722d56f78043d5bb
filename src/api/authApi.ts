import { baseApi } from './baseApi';
import {
  approvalResponseSchema,
  signInResponseSchema,
  type ApprovalRequest,
  type ApprovalResponse,
  type SignInRequest,
  type SignInResponse,
} from './schemas/auth';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<SignInResponse, SignInRequest>({
      query: data => ({
        method: 'POST',
        url: '/sign-in',
        data,
        responseSchema: signInResponseSchema,
      }),
    }),
    createApproval: build.mutation<ApprovalResponse, ApprovalRequest>({
      query: data => ({
        method: 'POST',
        url: '/approvals',
        data,
        responseSchema: approvalResponseSchema,
      }),
    }),
  }),
});

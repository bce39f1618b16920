import { deviceListSchema, deviceSchema } from '@smart-cable/contract';
import { api } from './base';

export const devicePath = (deviceId) => `/devices/${encodeURIComponent(deviceId)}`;

/** Screens read devices from `store/devices`, which all of these replies merge into. */
export const devicesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDevices: build.query({ query: () => ({ url: '/devices', reply: deviceListSchema }) }),
    getDevice: build.query({
      query: (deviceId) => ({ url: devicePath(deviceId), reply: deviceSchema }),
    }),
    addDevice: build.mutation({
      query: (body) => ({ url: '/devices', method: 'post', body, reply: deviceSchema }),
    }),
    editDevice: build.mutation({
      query: ({ deviceId, ...body }) => ({
        url: devicePath(deviceId),
        method: 'patch',
        body,
        reply: deviceSchema,
      }),
    }),
    removeDevice: build.mutation({
      query: (deviceId) => ({ url: devicePath(deviceId), method: 'delete' }),
    }),
  }),
});

export const {
  useListDevicesQuery,
  useGetDeviceQuery,
  useAddDeviceMutation,
  useEditDeviceMutation,
  useRemoveDeviceMutation,
} = devicesApi;

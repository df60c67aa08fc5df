import { screen } from '../screen';

export const measurementsScreens = {
  Measurements: screen({
    path: 'measurements',
    access: 'records',
    load: () => import('../../screens/measurements/list'),
  }),
  /** `like` is a measurement whose name and unit the new one starts with. */
  NewMeasurement: screen<{ like?: string }>({
    path: 'measurements/new',
    access: 'records',
    load: () => import('../../screens/measurements/form'),
  }),
  EditMeasurement: screen<{ measurementId: string }>({
    path: 'measurements/:measurementId',
    access: 'records',
    load: () => import('../../screens/measurements/form'),
  }),
  MeasurementChart: screen<{ measurementId: string }>({
    path: 'measurements/:measurementId/chart',
    access: 'records',
    load: () => import('../../screens/measurements/chart'),
  }),
};

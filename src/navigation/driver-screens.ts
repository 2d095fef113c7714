import { InspectionScreen } from '@/features/inspection/InspectionScreen';
import { PostRollCallScreen } from '@/features/roll-call/PostRollCallScreen';
import { PreRollCallScreen } from '@/features/roll-call/PreRollCallScreen';
import { VehiclePickerScreen } from '@/features/vehicles/VehiclePickerScreen';

export const driverScreens = {
  VehiclePicker: VehiclePickerScreen,
  PreRollCall: PreRollCallScreen,
  InspectionForm: InspectionScreen,
  PostRollCall: PostRollCallScreen,
};

import type { FieldKind } from '@triplicate/domain/templates/template';
import type { IconType } from 'react-icons';
import {
  IoBookmarkOutline,
  IoCalculatorOutline,
  IoCalendarOutline,
  IoCameraOutline,
  IoCashOutline,
  IoCheckboxOutline,
  IoCheckmarkDoneOutline,
  IoCubeOutline,
  IoGridOutline,
  IoPencilOutline,
  IoPeopleOutline,
  IoPersonOutline,
  IoRadioButtonOnOutline,
  IoReaderOutline,
  IoTextOutline,
  IoTimeOutline,
} from 'react-icons/io5';

export const kindIcons: Record<FieldKind, IconType> = {
  shortText: IoTextOutline,
  text: IoReaderOutline,
  number: IoCalculatorOutline,
  currency: IoCashOutline,
  date: IoCalendarOutline,
  time: IoTimeOutline,
  checkbox: IoCheckboxOutline,
  choice: IoRadioButtonOnOutline,
  multipleChoice: IoCheckmarkDoneOutline,
  employee: IoPersonOutline,
  material: IoCubeOutline,
  photo: IoCameraOutline,
  signature: IoPencilOutline,
  crewSignOn: IoPeopleOutline,
  rows: IoGridOutline,
  heading: IoBookmarkOutline,
};

import { fitTitle, NAME_MAX } from '@fourmost/core';
import Constants from 'expo-constants';

export const deviceName = Constants.deviceName && fitTitle(Constants.deviceName, NAME_MAX).title;

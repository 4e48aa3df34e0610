import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../utils/routes';

export const Stack = createNativeStackNavigator<Routes>();

export const ownHeaders = { headerShown: false };

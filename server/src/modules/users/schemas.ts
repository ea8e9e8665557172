import { z } from '@hono/zod-openapi';
import { roleEnum, userStatusEnum } from './tables.js';

export const roleSchema = z.enum(roleEnum.enumValues).openapi('Role');
export const userStatusSchema = z.enum(userStatusEnum.enumValues).openapi('UserStatus');

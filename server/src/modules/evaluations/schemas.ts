import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.js';
import { ratingEnum, stageEnum } from './tables.js';

export const stageSchema = z.enum(stageEnum.enumValues).openapi('Stage');
export const ratingSchema = z.enum(ratingEnum.enumValues).openapi('Rating');
export const scoresSchema = z.record(idSchema, z.int().min(1).max(5));

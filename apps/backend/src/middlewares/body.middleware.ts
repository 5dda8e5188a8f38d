import { MAX_REQUEST_BYTES } from '@fourmost/core';
import express from 'express';

export const jsonBody = express.json({ limit: MAX_REQUEST_BYTES });

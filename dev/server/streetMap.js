import express from 'express';

export const streetMapRoutes = () => express.Router();

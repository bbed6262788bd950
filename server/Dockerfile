# Build from the repository's root: docker build -f server/Dockerfile -t headland-server .
FROM node:20-slim AS build
WORKDIR /source
COPY package.json package-lock.json .npmrc tsconfig.base.json ./
COPY contract contract
COPY server server
COPY gateway/package.json gateway/
RUN npm ci -w server -w contract && npm run build -w server

FROM node:20-slim
WORKDIR /app
COPY --from=build /source/server/dist ./
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
USER node
EXPOSE 4000
ENTRYPOINT ["node", "main.mjs"]
CMD ["serve"]

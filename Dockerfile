FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
# Installing also builds the server and the web app into dist/.
RUN HUSKY=0 npm ci

FROM node:20-bookworm-slim
COPY --from=build /source/package.json /opt/morning-board/
COPY --from=build /source/dist /opt/morning-board/dist
USER node
# The first start saves .env here.
WORKDIR /home/node
# The server refuses this host until it is given TRUST_PROXY, or TLS_CERT and TLS_KEY.
ENV HOST=0.0.0.0 PORT=8080
EXPOSE 8080
ENTRYPOINT ["node", "/opt/morning-board/dist/morning-board.js"]

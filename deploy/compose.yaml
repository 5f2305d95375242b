name: dhuri

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, `local` rotates its files.
  logging:
    driver: local

x-database-url: &database-url mysql://dhuri:${DATABASE_PASSWORD:?set it in .env}@mysql:3306/dhuri

services:
  mysql:
    <<: *service
    image: mysql:8.4
    command: --innodb-buffer-pool-size=${DATABASE_MEMORY:-1G}
    environment:
      MYSQL_DATABASE: dhuri
      MYSQL_USER: dhuri
      MYSQL_PASSWORD: ${DATABASE_PASSWORD:?set it in .env}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    volumes:
      - database:/var/lib/mysql
      - ./restore-grant.sql:/docker-entrypoint-initdb.d/restore-grant.sql:ro
    healthcheck:
      # Over TCP, because the image's first-run server listens only on its socket.
      test: [CMD, mysqladmin, ping, --host=127.0.0.1, --silent]
      interval: 5s
      start_period: 3m

  migrate:
    build: ../server
    command: migrate
    environment:
      DATABASE_URL: *database-url
    depends_on:
      mysql:
        condition: service_healthy

  server:
    <<: *service
    build: ../server
    command: serve --host 0.0.0.0 --worker-count ${WORKER_COUNT:-2}
    env_file: .env
    environment:
      DATABASE_URL: *database-url
      JWT_SECRET: ${JWT_SECRET:?set it in .env}
      API_BASE_URL: ${API_BASE_URL:?set it in .env}
      # The port is not published, so only the proxy sends requests.
      FORWARDED_ALLOW_IPS: '*'
    volumes:
      - data:/var/lib/dhuri
    depends_on:
      migrate:
        condition: service_completed_successfully

  proxy:
    <<: *service
    image: caddy:2
    environment:
      API_BASE_URL: ${API_BASE_URL:?set it in .env}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - server

volumes:
  certificates:
  data:
  database:

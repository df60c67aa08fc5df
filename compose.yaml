# The app, PostgreSQL and a TLS proxy on one machine. Settings are in .env: see .env.example.
name: rare-community

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  database:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: community
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C --data-checksums
    # PostgreSQL would otherwise log the values of a statement that fails.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    shm_size: 256m
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the server that sets up a new database answers on the socket only.
      # Not to the app's database, which a restore must have to itself.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=community, --dbname=postgres]
      interval: 5s
      retries: 24

  app:
    <<: *service
    build: .
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgres://community:${POSTGRES_PASSWORD}@database/community
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      TRUST_PROXY: 1
    volumes:
      - data:/data
      - backups:/backups
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy

  proxy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN}
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    healthcheck:
      test: [CMD, wget, -q, -O, /dev/null, 'http://127.0.0.1:2019/config/']
      interval: 15s
    depends_on:
      app:
        condition: service_healthy

volumes:
  database:
  data:
  backups:
  certificates:

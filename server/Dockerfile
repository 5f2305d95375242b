FROM python:3.11-slim

ENV PIP_NO_CACHE_DIR=1 PYTHONUNBUFFERED=1 DATA_DIRECTORY=/var/lib/dhuri

# Every dependency has a wheel, so the image needs no compiler or system package.
COPY requirements.lock /usr/src/dhuri/
RUN pip install --only-binary :all: --requirement /usr/src/dhuri/requirements.lock

COPY pyproject.toml /usr/src/dhuri/
COPY dhuri /usr/src/dhuri/dhuri
RUN pip install --no-deps /usr/src/dhuri \
    && useradd --uid 10001 --create-home --home-dir "$DATA_DIRECTORY" dhuri

USER dhuri
WORKDIR $DATA_DIRECTORY
VOLUME $DATA_DIRECTORY
EXPOSE 8000
HEALTHCHECK --start-period=60s \
    CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"]
ENTRYPOINT ["python", "-m", "dhuri"]
CMD ["serve", "--host", "0.0.0.0"]
